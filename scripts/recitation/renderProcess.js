// Entry point of the child process that renderInChildProcess starts. It renders one recitation and exits.
import { renderRecitation } from './renderRecitation';

process.once('message', async (verses) => {
  const reply = await renderRecitation(verses).then(
    (recitation) => ({ recitation }),
    (error) => ({ error }),
  );
  process.send(reply, () => process.exit());
});
