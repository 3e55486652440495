import { useSyncExternalStore } from 'react';

interface OpenPrompt<Input, Result> {
  input: Input;
  resolve: (result: Result) => void;
}

interface Prompt<Input, Result> {
  /** Opens the prompt and resolves with the user's choice. */
  requestResult: (input: Input) => Promise<Result>;
  /** The prompt to display, or null while none is open. */
  useOpenPrompt: () => OpenPrompt<Input, Result> | null;
}

/** Connects a stand-in's promise-based API to the sheet that plays the vendor's screen. */
export function createPrompt<Input, Result>(): Prompt<Input, Result> {
  const listeners = new Set<() => void>();
  let openPrompt: OpenPrompt<Input, Result> | null = null;

  function setOpenPrompt(prompt: OpenPrompt<Input, Result> | null): void {
    openPrompt = prompt;
    listeners.forEach((listener) => listener());
  }

  function addListener(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    async requestResult(input) {
      const result = await new Promise<Result>((resolve) => setOpenPrompt({ input, resolve }));
      setOpenPrompt(null);
      return result;
    },
    useOpenPrompt: () => useSyncExternalStore(addListener, () => openPrompt),
  };
}
