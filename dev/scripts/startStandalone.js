import { toCalendarDate } from '../../app/src/utils/dates';
import { createDemoCompany } from '../fixtures';
import { startMemoryApi } from '../memory-api/startMemoryApi';
import {
  createMetroCommand,
  reserveApiAddress,
  reservePreviewAddress,
  runServers,
} from './developmentServers';
import { runScript } from './runScript';

runScript(async () => {
  const { host, port } = await reserveApiAddress();
  const address = await reservePreviewAddress();
  const company = createDemoCompany({ today: toCalendarDate(new Date()) });
  const { apiUrl, logins } = await startMemoryApi({ company, host, port });

  return runServers({
    commands: [createMetroCommand({ name: 'preview', directory: 'dev', address, apiUrl })],
    readyUrls: [`${address.url}/status`],
    addresses: { 'Browser preview': address.url, 'In-memory API': apiUrl },
    logins,
  });
});
