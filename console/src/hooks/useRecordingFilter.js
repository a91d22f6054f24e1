import {recordingQuerySchema} from '@cuedial/protocol';
import {useSearchParams} from 'react-router';

const DEFAULT_FILTER = recordingQuerySchema.parse({});

/** Keeps the recordings query in the address, so that a filtered list can be linked and reloaded. */
export const useRecordingFilter = () => {
  const [searchParams, setSearchParams] = useSearchParams();
  const params = Object.fromEntries(searchParams);
  const filter = recordingQuerySchema.safeParse(params).data ?? DEFAULT_FILTER;

  const updateFilter = changes =>
    setSearchParams(
      Object.entries({...params, offset: 0, ...changes}).filter(
        ([, value]) => value,
      ),
      {replace: true},
    );

  return {
    filter,
    isFiltered: searchParams.size > 0,
    updateFilter,
    clearFilter: () => setSearchParams({}),
  };
};
