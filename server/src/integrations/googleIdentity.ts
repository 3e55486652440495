import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { Logger } from 'pino';
import { z } from 'zod';
import { UnauthorizedError, UnavailableError } from '../domain/errors.js';

export const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 300;

/** The errors that jose throws for a bad token. Any other error is a failure to fetch the keys. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().toLowerCase(),
  email_verified: z.literal(true),
  name: z.string().optional(),
});

type GoogleClaims = z.infer<typeof claimsSchema>;

export interface IdTokenVerifier {
  verifyIdToken(idToken: string): Promise<GoogleClaims>;
}

/** jose's message names the claim that failed, and holds none of the token's values. */
function throwVerificationError(error: Error, logger: Logger): never {
  logger.warn({ reason: error.message }, 'Google ID token verification failed');
  if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) {
    throw new UnauthorizedError('Google could not confirm this sign-in. Try again.');
  }
  throw new UnavailableError('google_unavailable', 'Google sign-in is not responding. Try again.');
}

/** @param clientId The OAuth web client id, which is the audience of the app's ID tokens. */
export function createIdTokenVerifier(
  jwksUrl: string,
  clientId: string,
  logger: Logger
): IdTokenVerifier {
  const keySet = createRemoteJWKSet(new URL(jwksUrl));

  return {
    async verifyIdToken(idToken) {
      const { payload } = await jwtVerify(idToken, keySet, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: clientId,
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      }).catch((error: Error) => throwVerificationError(error, logger));

      const claims = claimsSchema.safeParse(payload);
      if (!claims.success) {
        throw new UnauthorizedError('Use a Google account with a verified email address.');
      }
      return claims.data;
    },
  };
}
