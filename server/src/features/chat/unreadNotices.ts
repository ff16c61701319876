import { sql, type SQL } from 'drizzle-orm';

/**
 * A statement that returns `user_id, conversation_id, read_seq` of each chat with text unread since before a time.
 * The statement that stores a message also dates its reader's inbox entry, which is all that a message costs.
 * The entry stays marked, and is not returned again, until the chat has been read.
 */
export const markUnreadNoticed = (unreadBefore: SQL): SQL => sql`
  update inbox_entries set is_unread_noticed = true
  where (conversation_id, user_id) in (
    select conversation_id, user_id from inbox_entries
    where unread_count > 0 and not is_unread_noticed and text_unread_since <= ${unreadBefore}
    for no key update skip locked)
  returning user_id, conversation_id, read_seq`;
