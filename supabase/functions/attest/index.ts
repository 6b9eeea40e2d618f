import { supabasePlatform } from '../_shared/platform.ts';
import { router } from '../_shared/router.ts';
import { routes } from './routes.ts';

Deno.serve(router(routes, supabasePlatform()));
