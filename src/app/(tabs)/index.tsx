import { useMemo, useState } from 'react';

import { TextList } from '@/components/library/text-list';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { TabScreen } from '@/components/ui/tab-screen';
import { formatCount, formatNumber } from '@/lib/format/format-count';
import { createTextIndex, searchTexts } from '@/lib/search/search-texts';
import { useTexts } from '@/store/selectors';

export default function LibraryRoute() {
  const texts = useTexts();
  const [query, setQuery] = useState('');
  const index = useMemo(() => createTextIndex(texts), [texts]);
  const matches = searchTexts(index, query);
  const matchPrefix = query.trim() === '' ? '' : `${formatNumber(matches.length)} of `;
  const hasTexts = texts.length > 0;

  // The field is hidden with the last text, and must not filter the next one.
  if (!hasTexts && query !== '') {
    setQuery('');
  }

  return (
    <TabScreen
      title="Library"
      detail={hasTexts ? `${matchPrefix}${formatCount(texts.length, 'text')}` : undefined}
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
      <TextList matches={matches} query={query} />
    </TabScreen>
  );
}
