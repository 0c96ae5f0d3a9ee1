import { isUnreachableError } from '../../../app/src/services/apiErrors';
import { createErpChanges, reopenErp } from './erpChanges';
import { createFaultyApiClient } from './faultyApiClient';
import { AppKilledError } from './phone';

const STEP_COUNT = 18;
const MAX_RECOVERY_ROUND_COUNT = 4;
const RESTORE_PROBABILITY = 0.4;
const MAX_STATEMENTS_BEFORE_KILL = 90;

/** Returns `runFaults`, which plays random work and faults, and `recover`, which runs without any. */
export function createRandomScenario({ stack, tables, sellers, random, countEvent }) {
  const { erp } = stack;
  const erpChanges = createErpChanges({ erp, tables, random });
  const delayedRequests = [];

  async function changeErp() {
    for (let count = random.nextInteger(1, 4); count > 0; count -= 1) random.pickItem(erpChanges)();
    await stack.runExchange();
  }

  async function deliverDelayedRequests() {
    for (const deliverRequest of delayedRequests.splice(0)) await deliverRequest();
  }

  function createInterference(seller) {
    let downloadCount = 0;
    return async (method) => {
      if (method !== 'download') {
        if (!random.nextBoolean(0.4)) return;
        countEvent('edits during upload');
        await seller.changeRecord();
      } else if (downloadCount++ > 0 && random.nextBoolean(0.12)) {
        countEvent('ERP changes during paging');
        await deliverDelayedRequests();
        await changeErp();
      }
    };
  }

  async function runFaultySync(seller) {
    const { phone } = seller;
    const apiClient = createFaultyApiClient({
      apiClient: phone.apiClient,
      random,
      interfere: createInterference(seller),
      onDelayedRequest: (deliverRequest) => delayedRequests.push(deliverRequest),
      countEvent,
    });
    const isKilled = random.nextBoolean(0.2);
    if (isKilled) phone.killAfter(random.nextInteger(0, MAX_STATEMENTS_BEFORE_KILL));
    try {
      const mode = random.nextBoolean(0.1) ? 'full' : 'diff';
      await phone.runSync({ apiClient, mode, includesUpload: random.nextBoolean(0.8) });
    } catch (error) {
      if (error instanceof AppKilledError) countEvent('app kills');
      else if (!isUnreachableError(error)) throw error;
    }
    await apiClient.waitForRequests();
    if (isKilled) await phone.restart();
  }

  async function runStep() {
    const seller = random.pickItem(sellers);
    const choice = random.nextFraction();
    if (choice < 0.3) {
      await seller.createRecord();
      await seller.createRecord();
    } else if (choice < 0.42) await seller.changeRecord();
    else if (choice < 0.56) await changeErp();
    else if (choice < 0.6) await deliverDelayedRequests();
    else await runFaultySync(seller);
  }

  async function runFaults(checkInvariants) {
    const saveIndex = random.nextBoolean(RESTORE_PROBABILITY) ? random.nextInteger(0, 6) : NaN;
    const restoreIndex = saveIndex + random.nextInteger(8, 11);
    let snapshotId;
    for (const seller of sellers) await runFaultySync(seller);
    for (let index = 0; index < STEP_COUNT; index += 1) {
      if (index === saveIndex) snapshotId = await stack.saveDatabase();
      if (index === restoreIndex) {
        countEvent('database restores');
        await stack.restoreDatabase(snapshotId);
      }
      await runStep();
      await checkInvariants();
    }
  }

  async function runRound() {
    for (const { phone } of sellers) await phone.runSync();
    await stack.runExchange();
    for (const { phone } of sellers) await phone.runSync();
  }

  async function recover() {
    await deliverDelayedRequests();
    reopenErp({ erp, tables });
    for (let index = 0; index < MAX_RECOVERY_ROUND_COUNT; index += 1) {
      await runRound();
      for (const seller of sellers) await seller.correctRejectedRecords();
      const flags = await Promise.all(sellers.map((seller) => seller.hasUnsettledRecords()));
      if (!flags.includes(true)) return;
    }
    throw new Error(
      `Records are unsettled after ${MAX_RECOVERY_ROUND_COUNT} rounds without faults`,
    );
  }

  return { runFaults, recover };
}
