import { BodiesReplySchema } from '@consumer-safety/core/api/requests';
import { useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { callApi } from '../api/client.ts';
import { defineStored, useStored } from '../storage/stored.ts';

const ConnectionsSchema = v.object({ practice: v.boolean(), connected: v.array(v.string()) });

export type Connections = v.InferOutput<typeof ConnectionsSchema>;

const connections = defineStored({
  name: 'bodies.json',
  version: 1,
  schema: v.nullable(ConnectionsSchema),
  empty: null,
});

export function syncConnections(): Promise<Connections | null> {
  return callApi('/bodies', BodiesReplySchema).then(({ practice, bodies }) =>
    connections.update(() => ({ practice, connected: bodies.filter((body) => body.connected).map(({ id }) => id) })),
  );
}

/** Which bodies the backend can deliver to, as it last said. Null if it has never been reached. */
export function useConnections(): Connections | null | undefined {
  const asking = useQuery({ queryKey: ['bodies'], queryFn: syncConnections, staleTime: 0 }).isPending;
  const known = useStored(connections);
  return known === null && asking ? undefined : known;
}
