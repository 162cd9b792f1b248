import { SkeletonBlock, SkeletonRows } from '../../components';
import { radius } from '../../theme';

export function RegisterSkeleton() {
  return (
    <>
      <SkeletonBlock height={150} borderRadius={radius.stat} />
      <SkeletonRows rowCount={5} />
    </>
  );
}
