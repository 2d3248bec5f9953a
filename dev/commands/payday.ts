import { formatMoney } from '@folego/core';
import { runPayday } from '../demo/payday';
import { buildLoopbackUrl, PORT } from '../settings';
import { runCommand } from './lifecycle';

runCommand(async () => {
  const { runs, today } = await runPayday(buildLoopbackUrl(PORT));
  for (const { employerName, kind, month, deductedCents } of runs) {
    console.log(
      `${employerName}: the ${kind} run of ${month} deducted ${formatMoney(deductedCents)}`
    );
  }
  console.log(
    `\nThe demo date is now ${today}. Refresh or restart the app, and open Extrato.`
  );
});
