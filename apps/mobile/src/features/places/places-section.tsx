import { useMutation } from '@tanstack/react-query';
import { MAX_PLACE_COUNT, type SavedPlace } from '@tornado/model/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useServices } from '../../services/services';
import { useStoredValue } from '../../services/use-stored-value';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { EventOptions } from './event-options';
import { NotificationStatus } from './notification-status';
import { PlacePicker } from './place-picker';
import { NOTIFIED_EVENTS, SAVED_PLACES } from './place-preferences';
import { usePermissionRequest, usePushSubscription } from './use-push-subscription';

const getPlaceKey = ({ lat, lon }: SavedPlace) => `${lat},${lon}`;

/** Hidden on a platform without notifications. */
export function PlacesSection() {
  const { notifications } = useServices();
  const [storedPlaces, setPlaces] = useStoredValue(SAVED_PLACES);
  const [events, setEvents] = useStoredValue(NOTIFIED_EVENTS);
  const placeUpdate = useMutation({ mutationFn: setPlaces });
  const eventUpdate = useMutation({ mutationFn: setEvents });
  const subscription = usePushSubscription();
  const permissionRequest = usePermissionRequest();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!notifications) return null;

  const places = storedPlaces ?? [];
  const isFull = places.length >= MAX_PLACE_COUNT;
  const listOtherPlaces = (place: SavedPlace) =>
    places.filter((other) => getPlaceKey(other) !== getPlaceKey(place));

  function addPlace(place: SavedPlace) {
    Keyboard.dismiss();
    setIsPickerOpen(false);
    placeUpdate.mutate([...listOtherPlaces(place), place]);
    permissionRequest.mutate();
  }

  return (
    <Section
      title="Saved places"
      footnote="Get a notification when a warning covers a saved place, and again if it’s upgraded. This backs up official alerts and does not replace them: keep Wireless Emergency Alerts on, and have a NOAA Weather Radio."
    >
      {(placeUpdate.isError || eventUpdate.isError) && (
        <Banner
          tone="error"
          message="That change couldn’t be saved on this device. Free some storage and try again."
        />
      )}
      <Card variant="rows">
        {places.map((place, index) => (
          <ListRow
            key={getPlaceKey(place)}
            icon={MapPin}
            title={place.name}
            hasDivider={index > 0}
            style={styles.placeRow}
            trailing={
              <IconButton
                icon={X}
                label={`Remove ${place.name}`}
                style={styles.removeButton}
                onPress={() => placeUpdate.mutate(listOtherPlaces(place))}
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          title="Add a place"
          subtitle={isFull ? `You can save ${MAX_PLACE_COUNT}. Remove one first.` : undefined}
          hasDivider={places.length > 0}
          disabled={isFull}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {places.length > 0 && (
        <>
          <NotificationStatus
            subscription={subscription}
            onRequestPermission={
              permissionRequest.isIdle ? () => permissionRequest.mutate() : undefined
            }
          />
          <EventOptions events={events} onChange={eventUpdate.mutate} />
        </>
      )}
      <Sheet
        title="Add a place"
        layout="list"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <PlacePicker onSelect={addPlace} />
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  placeRow: { paddingVertical: 0 },
  // Aligns the icon with the chevron of the row below.
  removeButton: { marginRight: -14 },
});
