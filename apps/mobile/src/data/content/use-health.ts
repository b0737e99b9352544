import { type HealthReply, HealthReplySchema } from '@consumer-safety/core/api/health';
import { useQuery } from '@tanstack/react-query';
import { getJson } from '../api/client.ts';

export function useHealth(): HealthReply | undefined {
  return useQuery({ queryKey: ['health'], queryFn: () => getJson('/health', HealthReplySchema) }).data;
}
