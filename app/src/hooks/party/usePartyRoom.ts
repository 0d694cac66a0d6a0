/** Keeps a party's room up to date while its screen is visible and the device is online. */
import { useIsFocused } from '@react-navigation/native';
import type { Party, PartyRoom } from '@runback/core/api/parties';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/RuntimeContext';
import { recheckConnectivity } from '../../services/connectivity';
import type { PartyChannel } from '../../services/interfaces/partyChannel';
import { openSocketChannel } from '../../services/party/socketChannel';
import { useIsOnline } from '../useIsOnline';

interface PartyConnection {
  /** The last known state, which stays while disconnected. */
  room: PartyRoom;
  /** `null` until the current state has arrived, and while disconnected. */
  channel: PartyChannel | null;
}

function subscribeToAppState(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

export function usePartyRoom(party: Party): PartyConnection {
  const { apiUrl, openPartyChannel = openSocketChannel } = useServices();
  const { token } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  // A phone suspends sockets in the background, where the app is whenever the user opens a music service.
  const isForeground = useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
  const [liveRoom, setLiveRoom] = useState<PartyRoom>();
  const [channel, setChannel] = useState<PartyChannel | null>(null);

  const room = liveRoom ?? party.room;
  const shouldConnect = isOnline && isFocused && isForeground;

  const applyRoom = useEffectEvent((nextRoom: PartyRoom) => {
    const isFirstJoin = !liveRoom && !party.hasJoined;
    // The party list, the host's invite code and the status of a newly released album depend on these.
    if (isFirstJoin || nextRoom.state !== room.state || nextRoom.hostId !== room.hostId)
      void queryClient.invalidateQueries();
    setLiveRoom(nextRoom);
  });

  useEffect(() => {
    if (!shouldConnect) return;
    const openedChannel = openPartyChannel({
      apiUrl,
      token,
      partyId: party.id,
      onRoom(nextRoom) {
        applyRoom(nextRoom);
        setChannel(openedChannel);
      },
      onDisconnect() {
        setChannel(null);
        recheckConnectivity();
      },
      // The party's HTTP route refuses for the same reason, which the screen then displays.
      onRefusal: () => void queryClient.invalidateQueries(),
    });
    return () => {
      openedChannel.close();
      setChannel(null);
    };
  }, [shouldConnect, openPartyChannel, apiUrl, token, party.id, queryClient]);

  return { room, channel };
}
