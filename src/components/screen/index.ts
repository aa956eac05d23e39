export * from "./DrawerHeader";
export * from "./ListCell";
export * from "./PagedList";
export * from "./QueryFallback";
export * from "./RequestErrorBanner";
export * from "./Screen";
export * from "./ScreenHeader";
export * from "./ScrollContent";
