import { NotFound } from '@/components/navigation/not-found';

export default function NotFoundRoute() {
  return <NotFound subject="page" />;
}
