// The employer's sites, on the map and as a list.
import { containsSearch } from '@gongdao/functions/domain/searchTerms.js';
import { useState } from 'react';
import MapView from '../../../components/map/MapView.js';
import { Button, Item, LiveList, Page, SearchBox, Segments } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useValue } from '../../../hooks/useValue.js';
import { useVerifiedGate } from '../../../hooks/useVerifiedGate.js';
import { useWords } from '../../../hooks/useWords.js';
import { archivedSitesOf, siteListOf, sitesIn } from '../../../services/sites.service.js';

const FEW = 8;

const SitesInUse = ({ read, renderRow }) => {
    const { t } = useWords();
    const [typed, setTyped] = useState('');
    const all = sitesIn(read.value);
    const rows = all.filter(({ name }) => containsSearch(name, typed));
    const header = all.length > 0 && (
        <>
            {all.length > FEW || typed ? (
                <SearchBox label={t('sites.search')} value={typed} onChange={setTyped} />
            ) : null}
            {rows.length > 0 ? <MapView places={rows} height={200} /> : null}
        </>
    );
    return (
        <LiveList
            list={{ ...read, rows, loadMore() {} }}
            header={header}
            renderRow={renderRow}
            filtered={all.length > 0}
            empty={{ icon: 'map-pin', title: t('sites.empty.title'), message: t('sites.empty.message') }}
        />
    );
};

const SitesScreen = ({ navigation }) => {
    const { t } = useWords();
    const { uid } = useAccount();
    const passesGate = useVerifiedGate();
    const [view, setView] = useState('inUse');
    const inUse = useValue(siteListOf(uid));
    const archived = useList(view === 'archived' && archivedSitesOf(uid));

    const edit = (site) => passesGate() && navigation.navigate('SiteEditor', { site });
    const renderRow = (site) => (
        <Item
            icon="map-pin"
            title={site.name}
            detail={t('sites.within', { radiusM: site.radiusM })}
            onPress={() => edit(site)}
        />
    );
    const views = [
        { value: 'inUse', label: t('sites.inUse'), count: sitesIn(inUse.value).length },
        { value: 'archived', label: t('sites.archived') },
    ];

    return (
        <Page
            fixed
            header={<Segments options={views} value={view} onChange={setView} />}
            footer={<Button icon="plus" label={t('sites.add')} onPress={edit} />}
        >
            {view === 'inUse' ? (
                <SitesInUse read={inUse} renderRow={renderRow} />
            ) : (
                <LiveList
                    list={archived}
                    renderRow={renderRow}
                    empty={{
                        icon: 'archive',
                        title: t('sites.noneArchived.title'),
                        message: t('sites.noneArchived.message'),
                    }}
                />
            )}
        </Page>
    );
};

export default SitesScreen;
