import {Group, Pagination, Text} from '@mantine/core';

const ListPagination = ({pageNumber, pageSize, totalCount, onChange}) =>
  totalCount > pageSize && (
    <Group justify="space-between">
      <Text size="sm" c="dimmed">
        {(pageNumber - 1) * pageSize + 1}–
        {Math.min(pageNumber * pageSize, totalCount)} of {totalCount}
      </Text>
      <Pagination
        size="xl"
        withPages={false}
        total={Math.ceil(totalCount / pageSize)}
        value={pageNumber}
        getControlProps={control => ({'aria-label': `Go to ${control} page`})}
        onChange={nextPageNumber => {
          onChange(nextPageNumber);
          window.scrollTo({top: 0});
        }}
      />
    </Group>
  );

export default ListPagination;
