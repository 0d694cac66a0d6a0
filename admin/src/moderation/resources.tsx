import FlagIcon from '@mui/icons-material/Flag';
import { listReportedPosts, type ReportedPost } from '@runback/core/api/moderation';
import { callApi } from '../api/client';
import { type ConsoleResource, defineResource } from '../api/resource';
import { ReportedPostList } from './ReportedPostList';

export const moderationResources: ConsoleResource[] = [
  defineResource<ReportedPost>({
    name: 'reported-posts',
    options: { label: 'Reported posts' },
    icon: FlagIcon,
    list: ReportedPostList,
    api: { list: (query) => callApi(listReportedPosts, { query }) },
  }),
];
