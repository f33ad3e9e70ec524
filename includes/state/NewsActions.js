import { readNews } from '../news/ReadNews';
import { faultOf } from '../Refusal';

export function createNewsActions(store, records, { download, newsUrl }) {
  let loading = null;

  return {
    async refreshNews() {
      if (store.getState().isFetchingNews) return;
      store.update({ isFetchingNews: true, newsFault: null });
      try {
        await (loading ??= records.load(['news']));
        await records.save({ news: readNews(await download({ url: newsUrl }), Date.now()) });
      } catch (error) {
        store.update({ newsFault: faultOf(error) });
      }
      store.update({ isFetchingNews: false });
    }
  };
}
