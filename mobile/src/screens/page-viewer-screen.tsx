import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { PagePager } from '@/components/detail/page-pager';
import { AlwaysDark } from '@/components/ui/always-dark';
import { Measured } from '@/components/ui/measured';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { useDocument } from '@/hooks/use-documents';

export function PageViewerScreen({ route }: StaticScreenProps<{ id: string; pageIndex: number }>) {
  const query = useDocument(route.params.id);
  const [pageIndex, setPageIndex] = useState(route.params.pageIndex);
  const record = query.data;

  return (
    <AlwaysDark>
      {record ? (
        <PushedScreen title={record.name}>
          <Measured>
            {(size) => (
              <PagePager
                pages={record.pages}
                size={size}
                index={pageIndex}
                onIndexChange={setPageIndex}
              />
            )}
          </Measured>
        </PushedScreen>
      ) : (
        <PendingScreen title="Document" query={query} />
      )}
    </AlwaysDark>
  );
}
