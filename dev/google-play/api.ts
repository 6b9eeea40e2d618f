import { Hono } from 'hono';
import { base64url } from 'jose';

import { createServiceAccount } from './service-account.ts';
import { ANDROID_PACKAGE, type Claims } from './tokens.ts';

/** What Google knows beyond what a token says. Tests may change it. */
export interface GooglePlayState {
  /** Purchase tokens that the server has consumed. */
  consumed: Set<string>;
  /** Purchase tokens whose money went back to the buyer. */
  refunded: Set<string>;
  /** Paths that match get a 503. */
  outage: RegExp | null;
}

export interface GooglePlayApi {
  fetch(request: Request): Response | Promise<Response>;
  state: GooglePlayState;
  /** The function settings that lead here. */
  settings: Record<string, string>;
}

const PURCHASES = '/androidpublisher/v3/applications/:app/purchases';

function refusal(code: number, status: string): Response {
  return Response.json({ error: { code, status } }, { status: code });
}

const unknownToken = (): Response => refusal(400, 'INVALID_ARGUMENT');

/** A token's claims, if it is of this kind and was issued to this app. */
function read<Kind extends keyof Claims>(kind: Kind, token: string, app: string): Claims[Kind] | null {
  try {
    const bytes = base64url.decode(token.slice(kind.length + 1));
    const claims = JSON.parse(new TextDecoder().decode(bytes));
    return token === `${kind}.${base64url.encode(bytes)}` && claims.packageName === app ? claims : null;
  } catch {
    return null;
  }
}

/** Google's OAuth, Play Integrity and Play Developer APIs, for functions that reach them at `url`. */
export async function createGooglePlayApi(url: string): Promise<GooglePlayApi> {
  const account = await createServiceAccount(`${url}/token`);
  const state: GooglePlayState = { consumed: new Set(), refunded: new Set(), outage: null };
  const app = new Hono();

  app.use(async ({ req }, next) => (state.outage?.test(req.path) ? refusal(503, 'UNAVAILABLE') : next()));

  app.post('/token', async ({ req }) => {
    const form = await req.parseBody();
    const isJwtGrant = form.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
    const token = isJwtGrant && (await account.grant(String(form.assertion)));
    if (!token) return Response.json({ error: 'invalid_grant' }, { status: 400 });
    return Response.json({ access_token: token, token_type: 'Bearer', expires_in: 3599 });
  });

  app.use(async ({ req }, next) => {
    const api = req.path.startsWith('/androidpublisher/') ? 'androidpublisher' : 'playintegrity';
    return account.allows(req.header('Authorization'), api) ? next() : refusal(401, 'UNAUTHENTICATED');
  });

  app.post('/v1/:call', async ({ req }) => {
    const [packageName, method] = req.param('call').split(':');
    const claims = read('integrity', (await req.json()).integrityToken, packageName);
    if (method !== 'decodeIntegrityToken' || !claims) return unknownToken();

    const { requestHash, issuedAt, appVerdict, deviceVerdicts, installedPackage = packageName } = claims;
    return Response.json({
      tokenPayloadExternal: {
        requestDetails: { requestPackageName: packageName, requestHash, timestampMillis: String(issuedAt) },
        appIntegrity: { appRecognitionVerdict: appVerdict, packageName: installedPackage },
        deviceIntegrity: deviceVerdicts.length > 0 ? { deviceRecognitionVerdict: deviceVerdicts } : {},
        accountDetails: { appLicensingVerdict: 'LICENSED' },
      },
    });
  });

  // It answers whichever product the path names, so the server's own check of the product runs.
  app.get(`${PURCHASES}/products/:product/tokens/:token`, ({ req }) => {
    const token = req.param('token');
    const claims = read('pack', token, req.param('app'));
    if (!claims) return unknownToken();

    const paymentState = claims.paidAt > Date.now() ? 2 : 0;
    return Response.json({
      kind: 'androidpublisher#productPurchase',
      purchaseState: claims.cancelled || state.refunded.has(token) ? 1 : paymentState,
      consumptionState: state.consumed.has(token) ? 1 : 0,
      productId: claims.productId,
      quantity: claims.quantity,
    });
  });

  app.post(`${PURCHASES}/products/:product/tokens/:call`, ({ req }) => {
    const [token, method] = req.param('call').split(':');
    if (method !== 'consume' || !read('pack', token, req.param('app'))) return unknownToken();
    state.consumed.add(token);
    return new Response(null, { status: 204 });
  });

  app.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({ req }) => {
    const token = req.param('token');
    const claims = read('plus', token, req.param('app'));
    if (!claims) return unknownToken();

    const expiresAt = state.refunded.has(token) ? Date.now() : claims.expiresAt;
    return Response.json({
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: `SUBSCRIPTION_STATE_${expiresAt > Date.now() ? claims.state : 'EXPIRED'}`,
      lineItems: [{ productId: claims.productId, expiryTime: new Date(expiresAt).toISOString() }],
    });
  });

  return {
    fetch: app.fetch,
    state,
    settings: { ANDROID_PACKAGE, GOOGLE_API_URL: url, GOOGLE_SERVICE_ACCOUNT: account.keyFile },
  };
}
