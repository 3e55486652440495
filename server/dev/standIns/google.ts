import { Router } from 'express';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

const KEY_ID = 'development';
const { publicKey, privateKey } = await generateKeyPair('RS256');

export interface GoogleStandIn {
  /** Serves the key set at `/certs`. */
  router: Router;
  /** @param claims Added to, or replacing, the claims of a valid token. */
  issueIdToken(claims: { email: string } & JWTPayload): Promise<string>;
}

export function getGoogleSubject(email: string): string {
  return `development:${email.toLowerCase()}`;
}

export function createGoogleStandIn(clientId: string): GoogleStandIn {
  const router = Router();
  router.get('/certs', async (_request, response) => {
    response.json({ keys: [{ ...(await exportJWK(publicKey)), kid: KEY_ID, alg: 'RS256' }] });
  });

  return {
    router,
    issueIdToken(claims) {
      const issuedAt = Math.floor(Date.now() / 1000);
      return new SignJWT({
        iss: 'https://accounts.google.com',
        aud: clientId,
        sub: getGoogleSubject(claims.email),
        email_verified: true,
        iat: issuedAt,
        exp: issuedAt + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
        .sign(privateKey);
    },
  };
}
