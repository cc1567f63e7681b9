// The open thread on a desk and, where there is room, its listing beside it.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/controls/IconButton';
import FactsPanel from '../../components/intake/FactsPanel';
import PaneBar from '../../components/intake/PaneBar';
import Panel from '../../components/intake/Panel';
import { useThread } from '../../hooks/intake/useThread';
import { sellerSubtitle, sellerTitle } from '../../utils/threads';
import ListingPane from '../listings/ListingPane';
import ThreadPane from './ThreadPane';

export default function DeskThread({ phone, withListing }) {
  const loaded = useThread(phone);
  const [detailsOpen, setDetailsOpen] = useState(false);
  const { thread, actions } = loaded;
  const listingId = thread?.choice?.listingId ?? thread?.currentListingId;

  return (
    <>
      <Panel label="Thread">
        {thread && (
          <PaneBar title={sellerTitle(thread)} detail={sellerSubtitle(thread)}>
            <IconButton icon={Ellipsis} label="More" onPress={() => setDetailsOpen(true)} />
          </PaneBar>
        )}
        <ThreadPane
          {...loaded}
          besideListing={withListing}
          detailsOpen={detailsOpen}
          onDetails={setDetailsOpen}
        />
      </Panel>
      {withListing && (
        <Panel label="Listing" style={styles.listing}>
          {listingId && <ListingPane key={listingId} id={listingId} narrow />}
          {thread && !listingId && (
            <FactsPanel
              thread={thread}
              busy={actions.pending === 'makeDraft'}
              onMakeDraft={() => actions.run('makeDraft')}
            />
          )}
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({ listing: { flex: 0.9, maxWidth: 560 } });
