import { createErp } from '../erp-simulator/createErp';
import { listenOnPort } from '../stack/httpServer';
import { createApp } from './createApp';
import { openPushChannel } from './pushChannel';
import { applyResults } from './records';
import { createSessions } from './sessions';

/**
 * Serves the app's API from `company`, in this process and with the simulator's ERP built in.
 * Returns the same interface as `startStack`, less the database and process controls.
 */
export async function startMemoryApi({
  company,
  host,
  port,
  replyDelayMs = 1500,
  pageRows = 10_000,
  getNow = () => new Date(),
}) {
  let isErpDown = false;
  let publishedVersion = 1;

  function publishChanges() {
    if (erp.store.getVersion() === publishedVersion) return;
    applyResults(erp.store, publishedVersion);
    publishedVersion = erp.store.getVersion();
    pushChannel.publishChanges();
  }

  const onChange = () => queueMicrotask(publishChanges);
  const erp = createErp({ company, replyDelayMs, getNow, onChange });
  const sessions = createSessions(company.logins);
  const app = createApp({ erp, sessions, isErpDown: () => isErpDown, getNow, pageRows });
  const { server, url, close } = await listenOnPort(app, { host, port });
  const pushChannel = openPushChannel({ server, sessions });

  return {
    apiUrl: url,
    logins: company.logins,
    erp: {
      ...erp.control,
      setDown(value) {
        isErpDown = value;
        if (isErpDown) erp.control.holdReplies();
        else erp.control.releaseReplies();
      },
    },
    runExchange: async () => publishChanges(),
    async stop() {
      pushChannel.close();
      await close();
      erp.control.releaseReplies();
    },
  };
}
