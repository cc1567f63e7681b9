// The Listing editor's form. Typing lies over the live listing, so a colleague's save never wipes it.
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { editsDropped, fieldEdited, selectEdits } from '../../store/listingEditsSlice';
import { isEditable, readForm, toListingValues, writeValue } from '../../utils/listingForm';
import { useServerNow } from '../useServerNow';

export function useListingForm(id, listing) {
  const dispatch = useDispatch();
  const edits = useSelector((state) => selectEdits(state, id));
  const now = useServerNow();
  const [typingIn, setTypingIn] = useState(null);
  const [refused, setRefused] = useState({});

  const fields = readForm(listing, edits, now);
  const changed = fields.filter((each) => each.changed && isEditable(listing, each.key));
  const type = (key, typed, base) => dispatch(fieldEdited({ id, key, typed, base }));
  /** With no fields named, it drops all that was typed in the form. */
  function drop(dropped) {
    const keys = (dropped ?? fields).map(({ key }) => key);
    dispatch(editsDropped({ id, keys: dropped ? keys : [...keys, 'firstSave'] }));
  }

  /** The props of the field that edits `key`. Its error waits until the typing is done. */
  function field(key) {
    const state = fields.find((each) => each.key === key);
    const { label, text, value, error, base } = state;
    return {
      label,
      value: text,
      error: refused[key] ?? (typingIn === key ? undefined : error),
      onChange(typed) {
        type(key, typed, base);
        setTypingIn(key);
        setRefused(({ [key]: _cleared, ...others }) => others);
      },
      onBlur() {
        setTypingIn(null);
        if (!state.changed) drop([state]);
        else if (!error) type(key, writeValue(key, value), base);
      },
    };
  }

  return {
    now,
    field,
    fields,
    changed,
    values: toListingValues(fields),
    clashing: changed.filter((each) => each.clashing),
    /** Edits that can no longer be saved, because the listing was published or ended first. */
    lockedOut: fields.filter((each) => each.changed && !isEditable(listing, each.key)),
    keepMine: ({ key, text, stored }) => type(key, text, stored),
    drop,
    showErrors(refusedFields = {}) {
      setTypingIn(null);
      setRefused(refusedFields);
    },
  };
}
