import { useState } from 'react';

import { TextList } from '@/components/library/text-list';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { TabScreen } from '@/components/ui/tab-screen';
import { formatCount } from '@/lib/format/format-count';
import { useTexts } from '@/store/selectors';

export default function LibraryRoute() {
  const texts = useTexts();
  const [query, setQuery] = useState('');
  const hasTexts = texts.length > 0;

  // The field is hidden with the last text, and must not filter the next one.
  if (!hasTexts && query !== '') {
    setQuery('');
  }

  return (
    <TabScreen
      title="Library"
      detail={hasTexts ? formatCount(texts.length, 'text') : undefined}
      accessory={
        hasTexts && (
          <SearchField
            label="Search"
            placeholder="Search title or author"
            value={query}
            onChangeText={setQuery}
          >
            {query !== '' && <IconButton icon="x" label="Clear" onPress={() => setQuery('')} />}
          </SearchField>
        )
      }
    >
      <TextList texts={texts} query={query} />
    </TabScreen>
  );
}
