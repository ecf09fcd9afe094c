export { startWebApp as default } from '../support/webApp';
