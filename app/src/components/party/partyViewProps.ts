import type { Album } from '@runback/core/api/catalogue';
import type { Party, PartyRoom } from '@runback/core/api/parties';
import type { PartyChannel } from '../../services/interfaces/partyChannel';

/** The props of the view for each party state. */
export interface PartyViewProps {
  party: Party;
  album: Album;
  /** More recent than `party.room`. */
  room: PartyRoom;
  /** `null` while disconnected. */
  channel: PartyChannel | null;
}
