import { toCalendarDate } from '../../app/src/utils/dates';
import { createDemoCompany } from '../fixtures';
import { startMemoryApi } from '../memory-api/startMemoryApi';
import { recordPastResults, uploadPastOrders } from '../stack/pastOrders';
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
  const today = toCalendarDate(new Date());
  const company = createDemoCompany({ today });
  const { apiUrl, logins, erp } = await startMemoryApi({ company, host, port });
  recordPastResults({ erp, company, today });
  await uploadPastOrders({ apiUrl, company, today });

  return runServers({
    commands: [createMetroCommand({ name: 'preview', directory: 'dev', address, apiUrl })],
    readyUrls: [`${address.url}/status`],
    addresses: { 'Browser preview': address.url, 'In-memory API': apiUrl },
    logins,
  });
});
