import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

/**
 * A setting that survives restarts. The value is undefined until storage has been read.
 * @param choices A module-level constant. Its first element is the default.
 */
export function useStoredChoice<Choice extends string>(
  storageKey: string,
  choices: readonly [Choice, ...Choice[]]
): [Choice | undefined, (choice: Choice) => void] {
  const [choice, setChoice] = useState<Choice>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(
      (storedValue) => setChoice(choices.find((value) => value === storedValue) ?? choices[0]),
      () => setChoice(choices[0])
    );
  }, [storageKey, choices]);

  const saveChoice = useCallback(
    (newChoice: Choice) => {
      setChoice(newChoice);
      void AsyncStorage.setItem(storageKey, newChoice);
    },
    [storageKey]
  );

  return [choice, saveChoice];
}
