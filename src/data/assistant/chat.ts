import {z} from 'zod';
import {
  chatMessageSchema,
  type ChatMessage,
  type Reply,
} from '../../models/assistant';
import {loadAccount} from '../account/account';
import type {Core} from '../core';
import type {Collection} from '../storage/collection';
import {deleting, saving} from '../storage/records';

/** Older messages of an account are deleted. */
const MAX_MESSAGE_COUNT = 200;

export const CHAT_MESSAGES: Collection<ChatMessage> = {
  name: 'chatMessages',
  version: 1,
  schema: chatMessageSchema,
  keyOf: ({id}) => id,
};

export const CONSENTS: Collection<{accountId: string}> = {
  name: 'assistantConsents',
  version: 1,
  schema: z.object({accountId: z.string()}),
  keyOf: ({accountId}) => accountId,
};

export interface Chat {
  /** `null` without an account. */
  accountId: string | null;
  /** Oldest first. */
  messages: ChatMessage[];
  hasConsent: boolean;
}

async function listMessages(
  core: Core,
  accountId: string | null,
): Promise<ChatMessage[]> {
  const messages = await core.records.list(CHAT_MESSAGES);
  return messages
    .filter(message => message.accountId === accountId)
    .sort((a, b) => a.sequence - b.sequence);
}

/** The chat of the phone's current account. It is never synced. */
export async function loadChat(core: Core): Promise<Chat> {
  const accountId = (await loadAccount(core))?.profile.id ?? null;
  const hasConsent =
    accountId !== null &&
    (await core.records.get(CONSENTS, accountId)) !== undefined;
  return {accountId, messages: await listMessages(core, accountId), hasConsent};
}

export function saveExchange(
  core: Core,
  accountId: string | null,
  question: string,
  reply: Reply,
): Promise<void> {
  return core.records.runTransaction(async () => {
    const messages = await listMessages(core, accountId);
    const sequence = (messages.at(-1)?.sequence ?? 0) + 1;
    const fields = {accountId, createdAt: new Date(core.now()).toISOString()};
    const added: ChatMessage[] = [
      {
        ...fields,
        id: core.newId(),
        sequence,
        role: 'user',
        text: question,
        creditsUsed: 0,
      },
      {
        ...fields,
        id: core.newId(),
        sequence: sequence + 1,
        role: 'assistant',
        ...reply,
      },
    ];
    const expired = messages.slice(0, added.length - MAX_MESSAGE_COUNT);
    return [
      ...added.map(message => saving(CHAT_MESSAGES, message)),
      ...expired.map(({id}) => deleting(CHAT_MESSAGES, id)),
    ];
  });
}

export async function setConsent(core: Core, isGiven: boolean): Promise<void> {
  const {accountId} = await loadChat(core);
  if (accountId !== null) {
    await core.records.apply([
      isGiven ? saving(CONSENTS, {accountId}) : deleting(CONSENTS, accountId),
    ]);
  }
}

export async function clearChat(core: Core): Promise<void> {
  const {messages} = await loadChat(core);
  await core.records.apply(messages.map(({id}) => deleting(CHAT_MESSAGES, id)));
}
