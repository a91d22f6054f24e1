import {useQuery} from '@tanstack/react-query';
import {serverInfoQuery} from '../services/queries';

const PRODUCT_NAME = 'Cuedial';

/** Names the server and the product, without repeating the product's name on a new server. */
export const useConsoleHeading = () => {
  const title = useQuery(serverInfoQuery).data?.name ?? PRODUCT_NAME;
  return {
    title,
    subtitle: `${title === PRODUCT_NAME ? 'Admin' : PRODUCT_NAME} console`,
  };
};
