import { createHash, randomUUID } from 'node:crypto';

import express, { Router } from 'express';
import * as z from 'zod';

import { TEST_LOGINS, getIdentityForEmail } from '../test-logins';
import { renderHtmlPage } from './html-page';

const authorizationSchema = z.object({
  redirect_uri: z.string(),
  response_type: z.enum(['id_token', 'code']),
  state: z.string(),
  code_challenge: z.string().default(''),
});

function renderChooser(authorization: z.infer<typeof authorizationSchema>): string {
  return renderHtmlPage(
    'Choose a test account',
    <>
      <p>This page stands in for Google’s sign-in during development.</p>
      {Object.values(TEST_LOGINS).map(({ name, email, description }) => (
        <a
          key={email}
          className="card"
          href={`choose?${new URLSearchParams({ ...authorization, email })}`}
        >
          <strong>{name}</strong>
          <small>{description}</small>
        </a>
      ))}
      <form action="choose">
        {Object.entries(authorization).map(([name, value]) => (
          <input key={name} type="hidden" name={name} value={value} />
        ))}
        <label>
          Or any email address
          <input type="email" name="email" required />
        </label>
        <button>Continue</button>
      </form>
    </>,
  );
}

/** Google's authorization and token endpoints: the implicit flow, and the code flow with PKCE. */
export function createAccountChooserRouter(): Router {
  const grantsByCode = new Map<string, { idToken: string; codeChallenge: string }>();
  const router = Router();

  router.get('/authorize', (request, response) => {
    response.send(renderChooser(authorizationSchema.parse(request.query)));
  });

  router.get('/choose', (request, response) => {
    const query = authorizationSchema.extend({ email: z.email() }).parse(request.query);
    // The Auth emulator accepts plain JSON claims in place of a Google ID token.
    const idToken = JSON.stringify(getIdentityForEmail(query.email));
    const redirectUrl = new URL(query.redirect_uri);
    if (query.response_type === 'id_token') {
      redirectUrl.hash = String(new URLSearchParams({ id_token: idToken, state: query.state }));
    } else {
      const code = randomUUID();
      grantsByCode.set(code, { idToken, codeChallenge: query.code_challenge });
      redirectUrl.search = String(new URLSearchParams({ code, state: query.state }));
    }
    response.redirect(redirectUrl.href);
  });

  router.post('/token', express.urlencoded(), (request, response) => {
    const grant = grantsByCode.get(request.body.code);
    grantsByCode.delete(request.body.code);
    const codeChallenge = createHash('sha256')
      .update(String(request.body.code_verifier))
      .digest('base64url');
    if (grant?.codeChallenge === codeChallenge) {
      response.json({ id_token: grant.idToken, access_token: randomUUID(), token_type: 'Bearer' });
    } else {
      response.status(400).json({ error: 'invalid_grant' });
    }
  });

  return router;
}
