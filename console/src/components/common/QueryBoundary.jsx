import {Button, Skeleton, Stack} from '@mantine/core';
import {mdiAlertCircleOutline} from '@mdi/js';
import StateMessage from './StateMessage';

/**
 * Calls `children` with the data of each query, and shows the loading or error state until then.
 * A failed refetch keeps the previous data, so that a form inside loses no input.
 */
const QueryBoundary = ({queries, subject, children}) => {
  const unloadedQueries = queries.filter(query => query.data === undefined);
  if (unloadedQueries.length === 0) {
    return children(...queries.map(query => query.data));
  }

  const error = unloadedQueries.find(query => query.isError)?.error;
  return error ? (
    <StateMessage
      icon={mdiAlertCircleOutline}
      color="red"
      title={`Could not load ${subject}`}
      description={error.message}>
      <Button
        variant="default"
        onClick={() => unloadedQueries.forEach(query => query.refetch())}>
        Try again
      </Button>
    </StateMessage>
  ) : (
    <Stack gap="xs" role="status" aria-label={`Loading ${subject}`}>
      <Skeleton h={60} />
      <Skeleton h={60} opacity={0.6} />
      <Skeleton h={60} opacity={0.3} />
    </Stack>
  );
};

export default QueryBoundary;
