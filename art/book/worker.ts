/** Runs the jobs named on the command line, one after another. art/main.ts starts one of these for each core it uses. */
import { STYLES } from '@/catalogue/styles';
import { planJobs } from './jobs';

for (const job of planJobs(process.argv.slice(2), STYLES)) {
  await job.run();
  console.log(`Drew ${job.name}`);
}
