import type { OutsideFolder } from "@/services/seams";

export type Delivery = "whole" | "truncated" | "zeroed" | "twice";

/** A file, or with null its removal, on its way to one device. */
interface Parcel {
  path: string;
  bytes: Uint8Array | null;
}

/** How a device's use of the cloud is watched and disturbed. */
interface Link {
  /** The device's own file folder. */
  contents: Map<string, Uint8Array>;
  /** May throw, to fail the call. */
  beforeCall(): void;
  onUpload(bytes: Uint8Array): void;
  onDownload(bytes: Uint8Array): void;
}

const half = (bytes: Uint8Array) => bytes.subarray(0, bytes.length >> 1);

/** A folder as a sync app keeps it: each device has its own copy, and changes reach it any old how. */
export function createLaggingCloud(devices: number) {
  const copies = Array.from({ length: devices }, () => new Map<string, Uint8Array>());
  const onTheWay = copies.map((): Parcel[] => []);

  function land(device: number, { path, bytes }: Parcel) {
    if (bytes) copies[device]!.set(path, bytes);
    else copies[device]!.delete(path);
  }

  function change(device: number, parcel: Parcel) {
    land(device, parcel);
    onTheWay.forEach((parcels, other) => other !== device && parcels.push(parcel));
  }

  function folder(device: number, link: Link, prefix = ""): OutsideFolder {
    const copy = copies[device]!;
    return {
      child: async (name) => folder(device, link, `${prefix}${name}/`),
      list: async () =>
        [...copy.keys()]
          .filter((path) => path.startsWith(prefix))
          .map((path) => path.slice(prefix.length)),
      async upload(from, name) {
        const bytes = link.contents.get(from);
        if (!bytes) throw new Error(`There is no file at ${from}.`);
        link.onUpload(bytes);
        let written = half(bytes);
        try {
          link.beforeCall();
          written = bytes;
        } finally {
          change(device, { path: prefix + name, bytes: written });
        }
      },
      async download(name, to) {
        link.beforeCall();
        const bytes = copy.get(prefix + name);
        if (!bytes) return false;
        link.contents.set(to, bytes);
        link.onDownload(bytes);
        return true;
      },
      async remove(name) {
        link.beforeCall();
        change(device, { path: prefix + name, bytes: null });
      },
    };
  }

  /** A damaged file stays on its way, and is completed later. */
  function deliver(device: number, pick: number, how: Delivery) {
    const parcels = onTheWay[device]!;
    const parcel = parcels[pick % parcels.length];
    if (!parcel) return;
    const { path, bytes } = parcel;
    if (bytes && how === "truncated") return land(device, { path, bytes: half(bytes) });
    if (bytes && how === "zeroed")
      return land(device, { path, bytes: new Uint8Array(bytes.length) });
    if (bytes && how === "twice") land(device, { path: path.replace(/\.\w+$/, " (1)$&"), bytes });
    land(device, parcel);
    parcels.splice(parcels.indexOf(parcel), 1);
  }

  return {
    folder,
    deliver,
    deliverAll: (device: number) =>
      onTheWay[device]!.splice(0).forEach((parcel) => land(device, parcel)),
    /** In the end, a duplicate or a file that outran its own removal reaches every device. */
    spreadStrays() {
      const all = copies.flatMap((copy) => [...copy]);
      for (const copy of copies) for (const [path, bytes] of all) copy.set(path, bytes);
    },
    isAtRest: () => onTheWay.every((parcels) => parcels.length === 0),
    files: () => copies.flatMap((copy) => [...copy.values()]),
    empty() {
      copies.forEach((copy) => copy.clear());
      onTheWay.forEach((parcels) => parcels.splice(0));
    },
  };
}

export type LaggingCloud = ReturnType<typeof createLaggingCloud>;
