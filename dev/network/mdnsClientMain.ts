// Queries for companions from the address in argv[2], and prints each record of each response as
// a line of JSON. It shares no code with the companion, and exits when its standard input closes.

import createMdnsClient from 'multicast-dns';

const QUERY_INTERVAL_MS = 500;

const client = createMdnsClient({ interface: process.argv[2], bind: '0.0.0.0' });

client.on('response', ({ answers, additionals }) => {
  for (const record of [...answers, ...additionals]) {
    const fields = record.type === 'TXT' ? { data: [record.data].flat().map(String) } : {};
    console.log(
      JSON.stringify({ ...record, ...fields, isAdditional: additionals.includes(record) }),
    );
  }
});

client.on('ready', () => console.log(JSON.stringify({ type: 'ready' })));
setInterval(() => client.query('_nibwire._tcp.local', 'PTR'), QUERY_INTERVAL_MS);
process.stdin.on('end', () => process.exit()).resume();
