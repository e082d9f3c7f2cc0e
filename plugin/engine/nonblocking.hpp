// Marks the functions in which RealtimeSanitizer reports any allocation, lock or system call.

#pragma once

#if defined(__has_feature)
#if __has_feature(realtime_sanitizer)
#define AFTERROOM_NONBLOCKING [[clang::nonblocking]]
#endif
#endif

#ifndef AFTERROOM_NONBLOCKING
#define AFTERROOM_NONBLOCKING
#endif
