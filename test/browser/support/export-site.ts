export { exportTestSite as default } from '../../support/site';
