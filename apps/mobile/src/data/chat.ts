import * as v from 'valibot';
import { defineStored } from './storage/stored.ts';

const KEPT_MESSAGES = 12;

const MessageSchema = v.object({ at: v.number(), text: v.string() });

export type Message = v.InferOutput<typeof MessageSchema>;

export const chat = defineStored<Message[]>({
  name: 'chat.json',
  version: 1,
  schema: v.array(MessageSchema),
  empty: [],
});

export async function addMessage(message: Message): Promise<void> {
  await chat.update((messages) => [...messages, message].slice(-KEPT_MESSAGES));
}
