// A worker for the pool's tests. It answers with its process id, unless it is told to misbehave.
process.on('message', (job) => {
  if (job === 'crash') process.exit(1);
  while (job === 'spin');
  process.send(process.pid);
});
