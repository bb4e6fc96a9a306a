import type { QueryClient } from '@tanstack/react-query';
import { getCompleteCutCount } from '@tornado/model/radar-api';
import { getMetersPerPoint } from '@tornado/render/camera';
import { projectToPlane } from '@tornado/science/gridding/radar-plane';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ApiClient } from '../../../services/api-client';
import { DownloadQueue } from '../../../services/download-queue';
import type { Scan } from '../../viewer/frames/frame-source';
import {
  getSelectedScan,
  INITIAL_FRAME_STATE,
  type FrameState,
  type FrameStatus,
} from '../../viewer/frames/frame-state';
import { reuseIfEqual } from '../../viewer/frames/picture';
import { findFrameIndex, getTiltsDeg, type Frame } from '../../viewer/frames/timeline';
import type { ViewerSession } from '../../viewer/viewer-session';
import type { ViewerState } from '../../viewer/viewer-store';
import { bringIntoView, createGridView } from '../grid-view';
import { buildColumns, type VolumePicture } from './volume-picture';
import { planVolume, type PlanContext, type VolumePlan } from './volume-plan';
import { VolumeResources, type Resource } from './volume-resources';

/** How many frames the loop downloads ahead of the one on screen. */
const LOOP_LOOKAHEAD_COUNT = 12;

type MapSession = Pick<ViewerSession, 'source' | 'viewerStore' | 'frameStore'>;

function createFrame(scan: Scan): Frame {
  return { scan, cutIndex: 0, timeMs: scan.startTimeMs };
}

function listFirstResources(plan: VolumePlan | undefined) {
  return plan ? [plan.motion, ...plan.grids.coarse, plan.rotation, plan.earlierRotation] : [];
}

/** Downloads the grids that a viewer's state calls for. The map's loader supplies the scans. */
export class VolumeLoader {
  /** Replaces the map's frame store inside the 3D view: one frame for each volume. */
  readonly frameStore = createStore<FrameState>(() => INITIAL_FRAME_STATE);
  /** Stays on the previous picture while the next one loads. */
  readonly pictureStore = createStore<{ picture: VolumePicture | null }>(() => ({ picture: null }));

  private readonly session: MapSession;
  private readonly context: PlanContext;
  private readonly queue = new DownloadQueue(() => this.updateState());
  private pictureInputs: unknown[] = [];

  constructor(session: MapSession, api: ApiClient, queryClient: QueryClient) {
    this.session = session;
    this.context = {
      api,
      source: session.source,
      resources: new VolumeResources(queryClient),
      hasFailed: ({ key }) => this.queue.hasFailed(key),
    };
  }

  /** Returns a function that stops loading. */
  startLoading(): () => void {
    const unsubscribeFunctions = [
      this.session.viewerStore.subscribe((state, previous) =>
        this.handleViewChange(state, previous),
      ),
      this.session.frameStore.subscribe(() => this.updateState()),
    ];
    this.updateState();
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.queue.setStages([]);
    };
  }

  /** Call it only while loading is started. */
  retryFailedDownloads(): void {
    this.queue.clearFailures();
    this.updateState();
  }

  /** Choosing another site or zooming to a warning moves the hidden map, and the view follows it. */
  private handleViewChange({ view, site, updateView }: ViewerState, previous: ViewerState) {
    const { gridView } = view;
    const scan = getSelectedScan(this.frameStore.getState());
    const isGridViewKept = gridView !== null && gridView === previous.view.gridView;
    if (isGridViewKept && site !== previous.site) {
      updateView({ gridView: null });
    } else if (isGridViewKept && scan && !shallow(view.camera, previous.view.camera)) {
      const center = projectToPlane(site, view.camera);
      updateView({ gridView: bringIntoView(gridView, center, scan.startTimeMs) });
    } else {
      this.updateState();
    }
  }

  private updateState(): void {
    const { view, isPlaying, isScrubbing } = this.session.viewerStore.getState();
    const { scans } = this.session.frameStore.getState();
    const previous = this.frameStore.getState();
    const frames =
      scans === previous.scans
        ? previous.frames
        : scans.filter(({ detail }) => !detail || getCompleteCutCount(detail) > 0).map(createFrame);
    const selectedIndex = findFrameIndex(frames, view.frameTimeMs);
    const plans = frames.map(({ scan }) => planVolume(this.context, view, scan, scans));
    const plan = plans[selectedIndex];
    if (!view.gridView && plan && this.frameMapArea(plan)) return;

    const upcomingPlans = isPlaying
      ? [...plans.slice(selectedIndex + 1), ...plans].slice(0, LOOP_LOOKAHEAD_COUNT)
      : [plans[selectedIndex - 1], plans[selectedIndex + 1]];
    const stages = [
      listFirstResources(plan),
      plan && !isPlaying && !isScrubbing ? plan.grids.full : [],
      upcomingPlans.flatMap(listFirstResources),
    ].map((stage) => stage.filter((resource) => resource !== undefined));
    this.context.resources.markAsRecent(stages.flat());
    this.queue.setStages(stages.map((stage) => stage.filter(({ value }) => !value)));

    const statuses = reuseIfEqual(
      plans.map((framePlan) => this.getStatus(framePlan)),
      previous.statuses,
    );
    this.frameStore.setState({ scans, frames, selectedIndex, statuses });
    if (this.pictureStore.getState().picture?.address.siteId !== view.siteId) this.setPicture(null);
    if (plan) this.publishPicture(plan);
  }

  private getResourceStatus(resource: Resource<unknown>): FrameStatus {
    if (resource.value) return 'loaded';
    return this.context.hasFailed(resource) ? 'failed' : 'loading';
  }

  private getStatus({ scan, grids, rotation }: VolumePlan): FrameStatus {
    if (!scan.detail) {
      const { frames, statuses } = this.session.frameStore.getState();
      const mapStatus = statuses[frames.findIndex((frame) => frame.scan === scan)];
      return mapStatus === 'failed' ? 'failed' : 'loading';
    }
    const statuses = grids.coarse.map((grid) => this.getResourceStatus(grid));
    if (statuses.includes('failed')) return 'failed';
    if (rotation && this.getResourceStatus(rotation) === 'loading') return 'loading';
    return statuses.length === 0 || statuses.includes('loading') ? 'loading' : 'loaded';
  }

  /** Creates the view's 3D part from the map's camera. Returns false until the analysis has loaded. */
  private frameMapArea({ scan, address, rotation, earlierRotation }: VolumePlan): boolean {
    const rotations = [rotation, earlierRotation].filter((resource) => resource !== undefined);
    const isPending = rotations.some((resource) => this.getResourceStatus(resource) === 'loading');
    if (!address || isPending) return false;

    const { view, site, viewport, updateView } = this.session.viewerStore.getState();
    const circulations = rotations.flatMap(({ value }) => value?.frames[0]?.circulations ?? []);
    const gridView = createGridView({
      center: projectToPlane(site, view.camera),
      visibleWidthM: getMetersPerPoint(view.camera) * Math.min(viewport.width, viewport.height),
      circulations: circulations.map((circulation) => projectToPlane(site, circulation)),
      motion: address.motion,
      timeMs: scan.startTimeMs,
    });
    updateView({ gridView });
    return true;
  }

  private publishPicture(plan: VolumePlan): void {
    const { scan, address, grids, motion, rotation, earlierRotation } = plan;
    const loadedGrids = grids.coarse.map(
      (coarse, index) => grids.full[index]?.value ?? coarse.value,
    );
    const [reflectivity, colorGrid] = loadedGrids;
    if (!address || !reflectivity || loadedGrids.includes(undefined)) return;

    // When a volume grows, its sharp picture stays until the next sharp one has loaded.
    const shownAddress = this.pictureStore.getState().picture?.address;
    const hasGrown =
      shownAddress?.scanId === scan.scanId && shownAddress.cutCount < address.cutCount;
    if (hasGrown && grids.full.some((grid) => this.getResourceStatus(grid) === 'loading')) return;

    const rotationStatus = rotation ? this.getResourceStatus(rotation) : 'unavailable';
    const inputs = [
      reflectivity,
      colorGrid,
      rotationStatus,
      rotation?.value,
      earlierRotation?.value,
    ];
    if (shallow(inputs, this.pictureInputs)) return;

    const columns = buildColumns(
      this.session.viewerStore.getState().site,
      reflectivity,
      rotation?.value?.frames[0]?.circulations ?? [],
      {
        circulations: earlierRotation?.value?.frames[0]?.circulations ?? [],
        topTiltDeg: Math.max(...getTiltsDeg(scan, 'VEL')),
      },
    );
    const isMotionKnown = !motion || Boolean(motion.value?.motion);
    this.setPicture(
      { scan, address, reflectivity, colorGrid, columns, rotationStatus, isMotionKnown },
      inputs,
    );
  }

  private setPicture(picture: VolumePicture | null, inputs: unknown[] = []): void {
    this.pictureInputs = inputs;
    this.pictureStore.setState({ picture });
    this.frameStore.setState({
      picture: picture && {
        frame: createFrame(picture.scan),
        timeMs: picture.reflectivity.timeMs,
        tiltDeg: picture.reflectivity.elevationsDeg[0]!,
        patchesByPane: [],
        reflectivityMask: undefined,
        leadingEdgeDeg: null,
      },
    });
  }
}
