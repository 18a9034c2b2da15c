import { MessageChannel } from '../connection/message-channel';
import type { PeerCapabilities, PeerLink } from '../connection/peer-link';
import { VERSION_2_CAPABILITIES } from '../handshake/credentials';
import type { Message } from '../messages/message';
import type { Scheduler } from '../scheduler';
import { MemorySocket } from './memory-socket';

export function createChannelPair(scheduler: Scheduler): [MessageChannel, MessageChannel] {
  const [first, second] = MemorySocket.createPair();
  return [new MessageChannel(first, scheduler), new MessageChannel(second, scheduler)];
}

/** Returns both ends of an authenticated in-memory link. */
export function createLinkPair(
  scheduler: Scheduler,
  capabilities: PeerCapabilities = VERSION_2_CAPABILITIES,
): [PeerLink, PeerLink] {
  const sessionChannels = createChannelPair(scheduler);
  const fileChannels = capabilities.hasFileChannel ? createChannelPair(scheduler) : sessionChannels;
  return [
    { capabilities, sessionChannel: sessionChannels[0], fileChannel: fileChannels[0] },
    { capabilities, sessionChannel: sessionChannels[1], fileChannel: fileChannels[1] },
  ];
}

/** Returns an array that grows with each message that `channel` receives. */
export function recordMessages(channel: MessageChannel): Message[] {
  const messages: Message[] = [];
  channel.events.on('message', (message) => messages.push(message));
  return messages;
}
