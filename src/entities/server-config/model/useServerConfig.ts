import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {ServerConnection} from './serverConnection';

const QUERY_KEY = ['serverConfig'];

/** `data` is null when no server is connected. */
export function useServerConfig(connection: ServerConnection) {
  const queryClient = useQueryClient();
  useEffect(
    () => connection.subscribe(config => queryClient.setQueryData(QUERY_KEY, config)),
    [connection, queryClient],
  );
  // The cache is not updated while no component subscribes, so it is not kept.
  return useQuery({queryKey: QUERY_KEY, queryFn: () => connection.getConfig(), gcTime: 0});
}
