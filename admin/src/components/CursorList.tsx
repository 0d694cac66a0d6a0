import { Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { List, type ListProps, useListPaginationContext } from 'react-admin';

function CursorPagination(): ReactElement | null {
  const { page, setPage, hasPreviousPage, hasNextPage } = useListPaginationContext();
  if (!hasPreviousPage && !hasNextPage) return null;

  return (
    <Stack direction="row" spacing={2} sx={{ alignItems: 'center', justifyContent: 'flex-end', py: 1 }}>
      <Button disabled={!hasPreviousPage} onClick={() => setPage(page - 1)}>
        Previous
      </Button>
      <Typography variant="body2">Page {page}</Typography>
      <Button disabled={!hasNextPage} onClick={() => setPage(page + 1)}>
        Next
      </Button>
    </Stack>
  );
}

/** `List` for a route that pages by cursor: the server sets the order and page size, and gives no total. */
export function CursorList(props: ListProps): ReactElement {
  return <List exporter={false} empty={false} pagination={<CursorPagination />} {...props} />;
}
