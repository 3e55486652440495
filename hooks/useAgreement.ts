import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAdapters } from '../contexts/AdaptersContext';
import { getAgreement, signAgreement } from '../services/agreements';
import { FORM_MUTATION_META } from '../services/formErrors';
import type { Agreement, Clause, Signature } from '../types/api';
import { playSuccessHaptic } from '../utils/haptics';
import { buildTermsHtml } from '../utils/termsHtml';
import { useScreenQuery } from './useScreenQuery';

const AGREEMENT_POLL_INTERVAL_MS = 15_000;

function getAgreementKey(agreementId: string): string[] {
  return ['agreements', agreementId];
}

/** Polls until both parties have signed. */
export function useAgreement(agreementId: string): UseQueryResult<Agreement> {
  return useScreenQuery({
    queryKey: getAgreementKey(agreementId),
    queryFn: () => getAgreement(agreementId),
    refetchInterval: ({ state }) => (state.data?.signBy ? AGREEMENT_POLL_INTERVAL_MS : false),
  });
}

export function useSignAgreement(
  agreementId: string
): UseMutationResult<Agreement, Error, Signature> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn: (signature) => signAgreement(agreementId, signature),
    onSuccess(agreement) {
      playSuccessHaptic();
      queryClient.setQueryData(getAgreementKey(agreementId), agreement);
    },
  });
}

export function usePreviewTermsPdf(
  homeTitle: string,
  clauses: Clause[]
): UseMutationResult<void, Error, void> {
  const { files } = useAdapters();
  return useMutation({
    meta: { skipsRefresh: true },
    mutationFn: () => files.previewPdf(buildTermsHtml(homeTitle, clauses)),
  });
}
