import { formatMoney } from '@folego/core';
import { runPayday } from '../demo/payday';
import { LOOPBACK_HOST, PORT } from '../settings';
import { runCommand } from './lifecycle';

runCommand(async () => {
  const { runs, today } = await runPayday(`http://${LOOPBACK_HOST}:${PORT}`);
  for (const { employerName, kind, month, deductedCents } of runs) {
    console.log(
      `${employerName}: the ${kind} run of ${month} deducted ${formatMoney(deductedCents)}`
    );
  }
  console.log(
    `\nThe demo date is now ${today}. Refresh or restart the app, and open Extrato.`
  );
});
