import { waitUntil } from '../support/waitUntil';
import { SERVER_INDEXES } from './cluster';
import { selectGatewayBehavior } from './gatewayFaults';

/** Takes over the gateway's behavior, and records every fault that it causes in `log`. */
export function createFaultInjector(cluster, advances) {
  const indexById = new Map(advances.map(({ id, index }) => [id, index]));
  const log = {
    gatewayFaults: new Set(),
    submissionTimesById: new Map(advances.map(({ id }) => [id, []])),
    /** `{ id, killedAt }` of each payout whose worker was killed during the gateway call. */
    interruptedPayouts: [],
    exitSignals: [],
    terminatedConnectionCount: 0,
  };
  const submissionInterceptors = [];

  cluster.gateway.chooseBehavior = ({ id }, request) => {
    const attemptCount = log.submissionTimesById.get(id).push(Date.now());
    const interceptSubmission = submissionInterceptors.shift();
    if (interceptSubmission)
      return interceptSubmission(id, Number(request.url.slice(1)));

    const behavior = selectGatewayBehavior(indexById.get(id), attemptCount - 1);
    if (behavior.fault) log.gatewayFaults.add(behavior.fault);
    return behavior;
  };

  /** Gives the next payout `outcome` and no response, and returns its id and its server's index. */
  function holdNextSubmission(outcome) {
    let submission;
    submissionInterceptors.push((id, serverIndex) => {
      submission = { id, serverIndex };
      return { outcome, delivery: 'timeout' };
    });
    return waitUntil(() => submission);
  }

  async function restartServer(serverIndex) {
    const { signal } = await cluster.servers[serverIndex].sendSignal('SIGKILL');
    log.exitSignals.push(signal);
    await cluster.startServer(serverIndex);
  }

  return {
    log,

    /** Kills and restarts the server that is waiting for the gateway, or both servers. */
    async killDuringPayout({ outcome, killsBothServers = false }) {
      const { id, serverIndex } = await holdNextSubmission(outcome);
      log.interruptedPayouts.push({ id, killedAt: Date.now() });
      await Promise.all(
        (killsBothServers ? SERVER_INDEXES : [serverIndex]).map(restartServer)
      );
    },

    /** Terminates the database connections once `advance` is answered, while later ones are not. */
    async terminateConnectionsAfter(advance) {
      await waitUntil(() => advance.results.length > 0);
      log.terminatedConnectionCount += await cluster.terminateConnections();
    },
  };
}
