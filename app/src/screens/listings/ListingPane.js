// The whole of the Listing editor, to fill a screen or stand beside a thread.
import { useState } from 'react';
import ListingWorkspace from './ListingWorkspace';

/** With no `id` it starts a listing. `narrow` is for a pane beside the seller's thread. */
export default function ListingPane({ id, narrow = false, onCreated }) {
  const [createdId, setCreatedId] = useState();

  function adopt(newId) {
    setCreatedId(newId);
    onCreated?.(newId);
  }

  // A new listing keeps its workspace when it gets an id, since photos may be on their way.
  const key = !id || id === createdId ? 'new' : id;
  return <ListingWorkspace key={key} id={id ?? createdId} narrow={narrow} onCreated={adopt} />;
}
