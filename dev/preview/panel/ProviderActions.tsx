import { formatMoney } from '@folego/core';
import { useMutation } from '@tanstack/react-query';
import { devEndpoints } from '../../devEndpoints';
import { devApi } from './devApi';

async function returnLastPayout(): Promise<string> {
  const { payout } = await devApi.callEndpoint(
    devEndpoints.returnLastPayout,
    {}
  );
  return payout
    ? `The bank returned ${formatMoney(payout.netCents)} of ${payout.employeeName}. Restart the app to see it.`
    : 'There is no payout to return. Draw an advance or pay a bill first.';
}

async function runPayday(): Promise<string> {
  const { runs } = await devApi.callEndpoint(devEndpoints.runPayday, {});
  const deductedCents = runs.reduce(
    (total, run) => total + run.deductedCents,
    0
  );
  return `Payroll deducted ${formatMoney(deductedCents)}. Restart the app to see the new month.`;
}

export function ProviderActions() {
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: (runAction: () => Promise<string>) => runAction(),
    networkMode: 'always',
  });

  return (
    <>
      <div className="row">
        <button
          className="action"
          disabled={isPending}
          onClick={() => mutate(returnLastPayout)}
        >
          Return last payout
        </button>
        <button
          className="action"
          disabled={isPending}
          onClick={() => mutate(runPayday)}
        >
          Run payday
        </button>
      </div>
      <p className={error ? 'error' : 'secondary'} role="status">
        {error?.message ??
          data ??
          "Payday closes this month's payroll and starts the next month."}
      </p>
    </>
  );
}
