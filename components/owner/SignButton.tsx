import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AgreementToSign } from '../../types/api';
import { Button } from '../common';

interface SignButtonProps {
  agreement: AgreementToSign;
}

export function SignButton({ agreement: { agreementId, homeTitle } }: SignButtonProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      size="small"
      label="Sign"
      accessibilityLabel={`Sign the agreement for ${homeTitle}`}
      onPress={() => navigation.navigate('Agreement', { agreementId })}
    />
  );
}
