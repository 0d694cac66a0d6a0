import type { PartyRoom } from '@runback/core/api/parties';
import type { PartyEvent, PartyMessage } from '@runback/core/api/partySocket';

export interface PartyChannelOptions {
  apiUrl: string;
  token: string;
  partyId: string;
  /** Called with the current state after each connection and after each change. */
  onRoom: (room: PartyRoom) => void;
  onDisconnect: () => void;
  /** Called when the server refuses the connection. */
  onRefusal: () => void;
}

export interface PartyChannel {
  /** Resolves once the message has been applied, or rejects with an `ApiError`. */
  sendMessage: <Event extends PartyEvent>(event: Event, message: PartyMessage<Event>) => Promise<void>;
  close: () => void;
}

/** Joins a party's room, and rejoins it after every disconnection until the channel is closed. */
export type OpenPartyChannel = (options: PartyChannelOptions) => PartyChannel;

export interface PartyServices {
  /** Defaults to the server's socket. */
  openPartyChannel?: OpenPartyChannel;
}
