import {compareText} from '@domain/compare';
import {pageInput} from '@domain/input/fields';
import {submissionAsOf} from '@domain/sending/submission';
import {dayOf} from '@domain/time/calendar';
import {readAll} from '../core/collection';
import {endpoint} from '../core/endpoint';
import {readPage} from '../core/paging';
import {readTodaysOrderLists, submissions} from './store';

export const getSubmissions = endpoint(
  'getSubmissions',
  pageInput,
  async ({cursor}, context) => {
    const {db, uid, now} = context;
    const today = dayOf(now);
    const [open, orderLists, closed] = await Promise.all([
      cursor
        ? []
        : readAll(
            submissions(db)
              .where('userId', '==', uid)
              .where('state', 'in', ['draft', 'submitted']),
          ),
      cursor ? [] : readTodaysOrderLists(context),
      readPage(submissions(db), {
        where: all =>
          all
            .where('userId', '==', uid)
            .where('state', 'in', ['handedOver', 'cancelled']),
        orderBy: ['updatedAt', 'desc'],
        cursor,
      }),
    ]);
    return {
      submissions: [...open, ...closed.items]
        .map(submission => submissionAsOf(submission, today))
        .sort((a, b) => compareText(b.updatedAt, a.updatedAt)),
      orderLists,
      cursor: closed.cursor,
    };
  },
);
