// Run by Deno: serves every function of one stack's copy on one port.
import { pathToFileURL } from 'node:url';

const [folder, port] = Deno.args;
const load = (path: string) => import(pathToFileURL(`${folder}/${path}`).href);

const { router } = await load('_shared/router.ts');
const { supabasePlatform } = await load('_shared/platform.ts');
const routes = {};
for (const name of ['attest', 'flags', 'generate', 'purchase', 'quota']) {
  Object.assign(routes, (await load(`${name}/routes.ts`)).routes);
}

Deno.serve(
  { hostname: '127.0.0.1', port: Number(port), onListen: () => console.log('ready') },
  router(routes, supabasePlatform()),
);
