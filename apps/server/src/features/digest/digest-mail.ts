import { languageSchema } from '@storytelling/domain';
import { createUnsubscribeUrl, defineMailJob, renderMail, type MailingList } from '../mail';
import { listAdditions, type AdditionKind } from './additions';
import { getDigestPeriod } from './period';
import { textsByLanguage } from './texts';

export const digestList: MailingList = {
  name: 'digest',
  descriptions: { en: 'the weekly summary of what is new', es: 'el resumen semanal de novedades' },
  async setSubscribed({ database: { db } }, userId, isDigestEnabled) {
    await db.updateTable('appUser').set({ isDigestEnabled }).where('id', '=', userId).execute();
  },
};

/** Says who added how much to each story. It holds none of what they added. */
export const sendDigestMailJob = defineMailJob(
  'send_digest_mail',
  async ({ config }, transaction, { userId, createdAt }) => {
    const user = await transaction.db
      .selectFrom('appUser')
      .select(['email', 'language'])
      .where('id', '=', userId)
      .executeTakeFirst();
    const stories = await listAdditions(
      transaction,
      userId,
      getDigestPeriod(Date.parse(createdAt)),
    );
    if (!user || stories.length === 0) return null;

    const language = languageSchema.parse(user.language);
    const texts = textsByLanguage[language];
    const listFormat = new Intl.ListFormat(language);
    const formatAmount = ([kind, count]: [AdditionKind, number]) =>
      `${count.toLocaleString(language)} ${texts.nouns[kind][count === 1 ? 0 : 1]}`;
    return renderMail({
      to: user.email,
      language,
      subject: texts.formatSubject(
        listFormat.format(stories.map(({ subjectName }) => subjectName)),
      ),
      title: texts.title,
      sections: stories.map(({ storyId, subjectName, contributors }) => ({
        heading: subjectName,
        lines: contributors.map(({ name, counts }) =>
          texts.formatLine(name, listFormat.format(counts.map(formatAmount))),
        ),
        link: { label: texts.openStory, url: `${config.PUBLIC_URL}/stories/${storyId}/memories` },
      })),
      footer: texts.footer,
      unsubscribe: {
        label: texts.unsubscribe,
        url: createUnsubscribeUrl(config, digestList, userId, language),
      },
    });
  },
);
