import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Screen } from '../ui/screen';
import { NotFound } from './not-found';

interface RecordGuardProps<Value> {
  record: Value | undefined;
  subject: 'text' | 'Reading';
  children: (record: Value) => ReactNode;
}

/** Renders the screen of a record, or the not-found state if there is none. */
export function RecordGuard<Value>({ record, subject, children }: RecordGuardProps<Value>) {
  const isFocused = useIsFocused();
  const [status, setStatus] = useState(record ? 'present' : 'missing');
  if (status === 'present' && !record) {
    // A record that vanishes from the focused screen was deleted there, and the screen is closing.
    setStatus(isFocused ? 'closing' : 'missing');
  }

  if (record) {
    return children(record);
  }
  return status === 'missing' ? <NotFound subject={subject} /> : <Screen />;
}
