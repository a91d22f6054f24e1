import {
  DEMO_ADMINISTRATOR,
  DEMO_PASSWORD,
  DEMO_SHOW,
} from '../seed/demoShow.js';

const LABEL_WIDTH = 15;

export const printSummary = ({previewUrl, serverUrl, consoleUrl}) => {
  const valuesByLabel = {
    'App preview': previewUrl,
    'Admin console':
      consoleUrl && `${consoleUrl} (sign in as ${DEMO_ADMINISTRATOR.username})`,
    Server: serverUrl,
    Accounts: DEMO_SHOW.users.map(user => user.username).join(', '),
    Password: DEMO_PASSWORD,
  };
  const lines = Object.entries(valuesByLabel)
    .filter(([, value]) => value)
    .map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`);
  console.log(`\n${lines.join('\n')}\n\nCuedial is running. Ctrl-C stops it.`);
};
