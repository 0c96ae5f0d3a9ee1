import path from 'node:path';

import { toCalendarDate } from '../../app/src/utils/dates';
import { createDemoCompany } from '../fixtures';
import { recordPastResults } from '../stack/pastOrders';
import { DATA_DIRECTORY } from '../stack/paths';
import { openDecisionLog } from './decisionLog';
import { startErpSimulator } from './startErpSimulator';

const today = toCalendarDate(new Date());
const company = createDemoCompany({ today });

startErpSimulator({
  company,
  port: Number(process.env.ERP_PORT),
  token: process.env.ERP_TOKEN,
  ...openDecisionLog(path.join(DATA_DIRECTORY, 'erp-decisions.jsonl')),
}).then((simulator) => {
  recordPastResults({ erp: simulator.control, company, today });
  // Stopping decides the documents that still wait, which the server would not send again.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, simulator.stop);
});
