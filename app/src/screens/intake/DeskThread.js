// The open thread on a desk and, where there is room, one of its cars beside it.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/controls/IconButton';
import PaneBar, { Panel } from '../../components/intake/PaneBar';
import { useThread } from '../../hooks/intake/useThread';
import { carOf, mostPressingCar, sellerSubtitle, sellerTitle } from '../../utils/threads';
import CarPane from './CarPane';
import ThreadPane from './ThreadPane';

/** A car stays until staff pick another, so that a new text never swaps the one they are working on. */
function useShownCar(thread) {
  const [carId, setCarId] = useState(null);
  const car = thread && (carOf(thread, { carId }) ?? mostPressingCar(thread));
  if (car && car.id !== carId) setCarId(car.id);
  return { car, show: ({ id }) => setCarId(id) };
}

export default function DeskThread({ phone, withCar }) {
  const loaded = useThread(phone);
  const { thread, actions } = loaded;
  const shown = useShownCar(thread);
  const [overlay, setOverlay] = useState(null);

  return (
    <>
      <Panel label="Thread">
        {thread && (
          <PaneBar title={sellerTitle(thread)} detail={sellerSubtitle(thread)}>
            <IconButton icon={Ellipsis} label="More" onPress={() => setOverlay({ name: 'more' })} />
          </PaneBar>
        )}
        <ThreadPane
          {...loaded}
          beside={withCar ? shown : undefined}
          overlay={overlay}
          onOverlay={setOverlay}
        />
      </Panel>
      {withCar && (
        <Panel label="Listing" style={styles.car}>
          {thread && (
            <CarPane
              thread={thread}
              car={shown.car}
              actions={actions}
              onShow={shown.show}
              onOverlay={setOverlay}
            />
          )}
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({ car: { flex: 0.9, maxWidth: 560 } });
